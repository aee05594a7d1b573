/** The rail or the bottom bar. */
export function createNavigationPage(page, moreLabel = 'More') {
  const getTab = name => page.getByRole('tab', {name, exact: true});

  async function chooseFromMore(name) {
    await getTab(moreLabel).click();
    await page.getByRole('dialog').getByRole('button', {name}).click();
  }

  async function isInBar(locator) {
    await page.getByRole('tablist').first().waitFor();
    return (await locator.count()) > 0;
  }

  return {
    async openSection(name) {
      await ((await isInBar(getTab(name)))
        ? getTab(name).first().click()
        : chooseFromMore(name));
    },
    async lock(name = 'Lock') {
      const button = page.getByRole('navigation').getByRole('button', {name});
      await ((await isInBar(button)) ? button.click() : chooseFromMore(name));
    },
  };
}
