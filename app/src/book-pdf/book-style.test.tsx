import { palettes } from '../ui/theme';
import { PRINT_COLORS } from './book-style';

test('a book is printed in the light colours of the theme', () => {
  expect(palettes.light).toMatchObject(PRINT_COLORS);
});
