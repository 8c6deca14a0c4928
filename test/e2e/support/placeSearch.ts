/** Searches for `name` on the open search page and picks the place of that name. */
export async function choosePlace(page, name) {
  const searchBox = page.getByRole('searchbox');
  await searchBox.fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}(,|$)`) }).tap();
  await searchBox.waitFor({ state: 'hidden' });
}
