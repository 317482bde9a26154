import { loadBlocks } from './support/letters';

test('headings, lists and table rows keep their roles', async () => {
  const html =
    '<h2>Trip</h2><ul><li><p>coat</p><li>hat</ul><table><tr><td colspan=2>5 Feb<td>Disco<br>6pm</table>';
  expect(await loadBlocks(html)).toEqual([
    '# Trip',
    '- coat',
    '- hat',
    '| 5 Feb |  | Disco, 6pm',
  ]);
});

test('inline elements and entities do not split words', async () => {
  const html = '<p>Pay &pound;5 by <b>1</b><b>1<sup>th</sup></b>\n   May.</p>';
  expect(await loadBlocks(html)).toEqual(['Pay £5 by 11th May.']);
});

test('menus, scripts, hidden text and struck-out text are skipped', async () => {
  const html =
    '<html><title>Site</title><nav>Pay online</nav><script>var a</script>' +
    '<div style="display:none">Preview</div><p>It is on <del>4 May</del> 5 May.</p>';
  expect(await loadBlocks(html)).toEqual(['It is on 5 May.']);
});

test('a layout table yields its cells one after another', async () => {
  const html =
    '<table><tr><td><table><tr><td><h3>Disco</h3>It is on 5 May.<td><h3>Fair</h3>It is on 9 May.</table></table>';
  expect(await loadBlocks(html)).toEqual([
    '# Disco',
    'It is on 5 May.',
    '# Fair',
    'It is on 9 May.',
  ]);
});

test('columns titled by year group are read one at a time', async () => {
  const html =
    '<table><tr><th>Year 1<th>Year 2<tr><td>crayons<td>pencils<tr><td>glue<td>ruler</table>';
  expect(await loadBlocks(html)).toEqual([
    '# Year 1',
    'crayons',
    'glue',
    '# Year 2',
    'pencils',
    'ruler',
  ]);
});

test('a link keeps its address', async () => {
  expect(
    await loadBlocks(
      '<p>Book <a href="https://example.org/b">here</a> today.</p>',
    ),
  ).toEqual(['Book here (https://example.org/b) today.']);
});

test('the declared encoding is used', async () => {
  const html = Buffer.from(
    '<meta charset="windows-1252"><p>Pay \xa35 or \x806.</p>',
    'latin1',
  );
  expect(await loadBlocks(html)).toEqual(['Pay £5 or €6.']);
});

test('embedded pictures do not count towards the markup limit', async () => {
  const picture = `<img src="data:image/png;base64,${'A'.repeat(6_000_000)}">`;
  expect(await loadBlocks(`<p>Bring a hat.${picture}</p>`)).toEqual([
    'Bring a hat.',
  ]);
});
