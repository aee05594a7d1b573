import axe from 'axe-core';
import {createLocalizer} from 'localization/createLocalizer';
import path from 'node:path';
import {openDevice, VIEWPORTS} from '../browser/devices';
import {createNavigationPage} from '../browser/pages/navigationPage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../out/screenshots');
const ANIMATION_WAIT_MS = 400;
const LARGEST_FONT_SCALE = 1.15;

const VARIANTS = [
  {variant: 'tablet', viewport: VIEWPORTS.tablet, language: 'en'},
  {variant: 'portrait', viewport: VIEWPORTS.portrait, language: 'en'},
  {variant: 'phone', viewport: VIEWPORTS.phone, language: 'en'},
  {variant: 'tablet-de', viewport: VIEWPORTS.tablet, language: 'de'},
  {variant: 'phone-de', viewport: VIEWPORTS.phone, language: 'de'},
];

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({resultTypes: ['violations']}),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

/**
 * Runs `walk` at every size, and in German with the largest font. Its `capture(name)`
 * saves `out/screenshots/<variant>/<tour>-<name>.png` and checks the page with axe.
 * `deviceOptions` go to openDevice; the default is the demo shop.
 */
export function defineTour(tourName, walk, deviceOptions = {name: 'demo'}) {
  test.each(VARIANTS)(
    `${tourName} [$variant]`,
    async ({variant, viewport, language}) => {
      const device = await openDevice({
        viewport,
        locale: language === 'de' ? 'de-DE' : 'en-US',
        ...deviceOptions,
      });
      const {page, services} = device;
      const {t} = createLocalizer({language});
      const navigation = createNavigationPage(page, t('navigation.more'));
      const violations = [];

      async function signInAs(role) {
        const users = await services.auth.listLoginUsers();
        const findUserId = expectedRole =>
          users.find(user => user.role === expectedRole).id;
        if (language === 'de') {
          await services.shop.updateStore({
            actorId: findUserId('owner'),
            values: {fontScale: LARGEST_FONT_SCALE, receiptLang: 'de'},
          });
        }
        await device.signIn(findUserId(role));
        return findUserId(role);
      }

      async function capture(name) {
        await page.waitForTimeout(ANIMATION_WAIT_MS);
        await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, variant, `${tourName}-${name}.png`),
        });
        violations.push(
          ...(await findSeriousViolations(page)).map(
            text => `${name}: ${text}`,
          ),
        );
      }

      await walk({
        ...device,
        t,
        capture,
        signInAs,
        isPhone: viewport === VIEWPORTS.phone,
        isWide: viewport === VIEWPORTS.tablet,
        openSection: section =>
          navigation.openSection(t(`navigation.${section}`)),
        clickButton: (key, values) =>
          page
            .getByRole('button', {name: t(key, values)})
            .last()
            .click(),
      });
      expect(violations).toEqual([]);
    },
  );
}
