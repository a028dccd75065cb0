import { markup } from './documents';

test('escapes interpolated text, but not nested markup', () => {
  expect(markup`<p>${'<img src=x> & "y"'}${[markup`<b>${'<'}</b>`]}</p>`.text).toBe(
    '<p>&#60;img src=x&#62; &#38; &#34;y&#34;<b>&#60;</b></p>',
  );
});
