/** On the Settings screen, changes the language from `currentName` to `nextName`, such as "Deutsch". */
export async function chooseLanguage(page, currentName, nextName) {
  await page.getByRole('button', { name: currentName }).click();
  await page.getByRole('radio', { name: nextName }).click();
}
