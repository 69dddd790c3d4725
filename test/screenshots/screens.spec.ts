import { test } from '../browser/app';
import { settle, tours, withLargeText } from '../browser/tour';

const viewports = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of viewports) {
  for (const colorScheme of ['light', 'dark']) {
    const folder = `${colorScheme}-${viewport.width}`;
    test.describe(folder, () => {
      test.use({ viewport, colorScheme });
      for (const [tourName, tour] of Object.entries(tours)) {
        test(tourName, ({ app, page }) =>
          tour(app, async (name) => {
            await settle(page);
            const shoot = (into) =>
              page.screenshot({ path: `screenshots/${into}/${tourName}-${name}.png` });
            await shoot(folder);
            if (folder === 'light-320') await withLargeText(page, () => shoot('large-text'));
          }),
        );
      }
    });
  }
}
