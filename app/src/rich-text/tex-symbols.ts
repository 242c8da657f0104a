const NAMES_AND_SIGNS = `
  alpha α  beta β  gamma γ  delta δ  epsilon ε  varepsilon ε  zeta ζ  eta η  theta θ  vartheta θ  iota ι
  kappa κ  lambda λ  mu μ  nu ν  xi ξ  pi π  rho ρ  sigma σ  tau τ  upsilon υ  phi φ  varphi φ  chi χ
  psi ψ  omega ω  Gamma Γ  Delta Δ  Theta Θ  Lambda Λ  Xi Ξ  Pi Π  Sigma Σ  Phi Φ  Psi Ψ  Omega Ω
  times ×  cdot ·  div ÷  pm ±  mp ∓  ast *  star ⋆  circ ∘  bullet •  oplus ⊕  otimes ⊗
  lt <  gt >  le ≤  leq ≤  leqslant ≤  leqq ≦  ge ≥  geq ≥  geqslant ≥  geqq ≧  ne ≠  neq ≠  ll ≪  gg ≫
  approx ≈  sim ∼  simeq ≃  cong ≅  equiv ≡  propto ∝  coloneqq ≔  colon :
  in ∈  notin ∉  subset ⊂  subseteq ⊆  supset ⊃  supseteq ⊇  cup ∪  cap ∩  bigcup ⋃  bigcap ⋂  setminus ∖
  emptyset ∅  varnothing ∅  forall ∀  exists ∃  neg ¬  land ∧  wedge ∧  lor ∨  vee ∨  therefore ∴  because ∵
  to →  rightarrow →  longrightarrow →  xrightarrow →  leftarrow ←  gets ←  leftrightarrow ↔  mapsto ↦
  Rightarrow ⇒  Longrightarrow ⇒  implies ⇒  Leftarrow ⇐  Leftrightarrow ⇔  Longleftrightarrow ⇔  iff ⇔
  uparrow ↑  downarrow ↓  rightleftharpoons ⇌
  sum ∑  prod ∏  int ∫  iint ∬  iiint ∭  oint ∮  partial ∂  nabla ∇  infty ∞  prime ′  hbar ℏ  ell ℓ
  angle ∠  measuredangle ∡  triangle △  square □  Box □  perp ⊥  parallel ∥  checkmark ✓
  clubsuit ♣  diamondsuit ♢  heartsuit ♡  spadesuit ♠
  degree °  textdegree °  celsius °C  ohm Ω  micro µ  euro €  bmod mod
  dots …  ldots …  cdots …  dotsb …  dotsc …  dotsm …  vdots ⋮  ddots ⋱
  mid |  nmid ∤  vert |  lvert |  rvert |  Vert ‖  lVert ‖  rVert ‖  | ‖  lbrace {  rbrace }
  langle ⟨  rangle ⟩  lfloor ⌊  rfloor ⌋  lceil ⌈  rceil ⌉
`;

/** The character that each TeX command stands for. */
export const SYMBOLS = new Map(
  Array.from(NAMES_AND_SIGNS.matchAll(/(\S+) (\S+)/g), ([, name, sign]) => [name, sign]),
);

/** The combining character that each command puts on its argument. */
export const ACCENTS = new Map([
  ['bar', '\u0305'],
  ['overline', '\u0305'],
  ['hat', '\u0302'],
  ['widehat', '\u0302'],
  ['tilde', '\u0303'],
  ['dot', '\u0307'],
  ['ddot', '\u0308'],
  ['vec', '\u20d7'],
  ['overrightarrow', '\u20d7'],
  ['not', '\u0338'],
]);

const ON_THE_LINE = '0123456789+-=()n';
const SCRIPTS = { '^': '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁼⁽⁾ⁿ', _: '₀₁₂₃₄₅₆₇₈₉₊₋₌₍₎ₙ' };

/** The text in raised or lowered characters, or null if Unicode lacks one of them. */
export function inScript(text: string, position: '^' | '_'): string | null {
  const characters = Array.from(text, (character) => SCRIPTS[position][ON_THE_LINE.indexOf(character)]);
  return characters.includes(undefined) ? null : characters.join('');
}
