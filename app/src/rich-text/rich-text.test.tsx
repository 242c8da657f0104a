import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import * as parser from './parse';
import { RichText } from './rich-text';

const setFontScale = (fontScale) =>
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
const scrollsSideways = (element) =>
  Boolean(element && (element.props.horizontal || scrollsSideways(element.parent)));

beforeEach(() => setFontScale(1));
afterEach(() => jest.restoreAllMocks());

test('a heading has the header role', async () => {
  await render(<RichText markdown="## The idea" />);
  expect(screen.getByRole('header', { name: 'The idea' })).toBeOnTheScreen();
});

test('a formula has a readable label', async () => {
  await render(<RichText markdown={'$$\\frac{7}{2}$$'} />);
  expect(screen.getByRole('img', { name: '7/2' })).toBeOnTheScreen();
});

test('a sentence is spoken with its formulas', async () => {
  await render(<RichText markdown="Square it: $x^2$ grows." />);
  expect(screen.getByLabelText('Square it: x² grows.')).toBeOnTheScreen();
});

test('bad TeX shows as its source', async () => {
  await render(<RichText markdown={'Try $\\oops{1}$.'} />);
  expect(screen.getByText('\\oops{1}')).toBeOnTheScreen();
});

test('a line grows to hold a tall formula', async () => {
  await render(<RichText markdown={'Take $\\dfrac{1}{2}$'} />);
  const { lineHeight } = Object.assign({}, ...screen.getByText('Take').props.style);
  expect(lineHeight).toBeGreaterThanOrEqual(screen.getByRole('img').props.style.height);
});

test('only the inline formula that is wider than the screen scrolls sideways', async () => {
  await render(<RichText markdown={`Compare $a$ with $${'b+'.repeat(30)}b$.`} />);
  expect(screen.getAllByRole('img').map(scrollsSideways)).toEqual([false, true]);
});

test('a table scrolls sideways', async () => {
  await render(<RichText markdown={'| Planet |\n|---|\n| Mars |'} />);
  expect(scrollsSideways(screen.getByText('Mars'))).toBe(true);
});

test('text and formulas follow the system text size', async () => {
  await render(<RichText markdown="Take $x$" />);
  const { width } = screen.getByRole('img').props.style;
  await setFontScale(2);
  expect(screen.getByText('Take')).toHaveStyle({ fontSize: 34 });
  expect(screen.getByRole('img')).toHaveStyle({ width: 2 * width });
});

test('a streamed update parses only the last section', async () => {
  await render(<RichText streaming markdown={'First $a$.\n\nThen we'} />);
  const parse = jest.spyOn(parser, 'parseRichText');
  await screen.rerender(<RichText streaming markdown={'First $a$.\n\nThen we add'} />);
  expect(parse.mock.calls).toEqual([['Then we add']]);
});
