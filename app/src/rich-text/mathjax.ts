import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';

interface Modules {
  'mathjax-full/js/adaptors/liteAdaptor.js': typeof import('mathjax-full/js/adaptors/liteAdaptor.js');
  'mathjax-full/js/core/MmlTree/MmlFactory.js': typeof import('mathjax-full/js/core/MmlTree/MmlFactory.js');
  'mathjax-full/js/handlers/html/HTMLDocument.js': typeof import('mathjax-full/js/handlers/html/HTMLDocument.js');
  'mathjax-full/js/input/tex.js': typeof import('mathjax-full/js/input/tex.js');
  'mathjax-full/js/output/svg.js': typeof import('mathjax-full/js/output/svg.js');
  [texPackage: `mathjax-full/js/input/tex/${string}Configuration.js`]: unknown;
}

// `import` would run MathJax before the first screen, and `import()` would draw text before its formulas.
declare const require: <Path extends keyof Modules>(path: Path) => Modules[Path];

/** Gives the element that holds a formula's `<svg>`, and throws on bad TeX. */
export type TexToSvg = (tex: string, display: boolean) => LiteElement;

// None of these makes links or HTML, loads anything, or has \def and \newcommand.
const PACKAGES = [
  'base',
  'ams',
  'boldsymbol',
  'cancel',
  'configmacros',
  'enclose',
  'gensymb',
  'mhchem',
  'textcomp',
  'textmacros',
  'upgreek',
];

const MACROS = {
  // It would define a command for later formulas too.
  DeclareMathOperator: '\\unsupported',
  // A colour that suits light paper is lost on dark.
  color: ['', 1],
  textcolor: ['{#2}', 2],
  // MathJax sets a tag against the edge of a page, and remembers labels between formulas.
  tag: ['\\qquad\\text{(#1)}', 1],
  label: ['', 1],
  bold: '\\mathbf',
  euro: '\\textrm{€}',
  bm: '\\boldsymbol',
  coloneqq: '\\mathrel{:=}',
};

const standIn = (name: string, ignoredArguments = 0): unknown[] => [
  `\\begin{${name}}`,
  `\\end{${name}}`,
  ignoredArguments,
];

// These take a count of columns, and MathJax would set out to build a billion.
const COUNTED = ['alignat', 'alignat*', 'alignedat', 'xalignat', 'xalignat*', 'xxalignat'];

const ENVIRONMENTS = {
  ...Object.fromEntries(COUNTED.map((name) => [name, standIn('aligned', 1)])),
  dcases: standIn('cases'),
  multline: standIn('gathered'),
  'multline*': standIn('gathered'),
};

// Some commands repeat their argument, so nesting them doubles the work at each level.
const MAX_NODES = 5000;

export function loadMathJax(): TexToSvg {
  const { liteAdaptor } = require('mathjax-full/js/adaptors/liteAdaptor.js');
  const { MmlFactory } = require('mathjax-full/js/core/MmlTree/MmlFactory.js');
  const { HTMLDocument } = require('mathjax-full/js/handlers/html/HTMLDocument.js');
  const { TeX } = require('mathjax-full/js/input/tex.js');
  const { SVG } = require('mathjax-full/js/output/svg.js');
  require('mathjax-full/js/input/tex/ams/AmsConfiguration.js');
  require('mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js');
  require('mathjax-full/js/input/tex/cancel/CancelConfiguration.js');
  require('mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js');
  require('mathjax-full/js/input/tex/enclose/EncloseConfiguration.js');
  require('mathjax-full/js/input/tex/gensymb/GensymbConfiguration.js');
  require('mathjax-full/js/input/tex/mhchem/MhchemConfiguration.js');
  require('mathjax-full/js/input/tex/textcomp/TextcompConfiguration.js');
  require('mathjax-full/js/input/tex/textmacros/TextMacrosConfiguration.js');
  require('mathjax-full/js/input/tex/upgreek/UpgreekConfiguration.js');

  let nodeCount = 0;
  const factory = new MmlFactory();
  const createNode = factory.create.bind(factory);
  factory.create = (...parts) => {
    nodeCount += 1;
    if (nodeCount > MAX_NODES) throw new Error('The formula is too large.');
    return createNode(...parts);
  };

  const adaptor = liteAdaptor();
  const page = new HTMLDocument(adaptor.createDocument(), adaptor, {
    MmlFactory: factory,
    InputJax: new TeX({
      packages: PACKAGES,
      macros: MACROS,
      environments: ENVIRONMENTS,
      textmacros: { packages: ['text-base', 'textcomp'] },
      formatError: (_jax: unknown, error: unknown): never => {
        throw error;
      },
    }),
    OutputJax: new SVG({ fontCache: 'none' }),
  });

  return (tex, display) => {
    nodeCount = 0;
    return page.convert(tex, { display }) as LiteElement;
  };
}
