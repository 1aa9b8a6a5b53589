import path from 'node:path';
import { test } from './fixtures';
import { ALL_SCENES } from './scenes/allScenes';
import { openScene } from './scenes/scene';
import { SAFE_AREA_INSETS, VIEWPORTS } from './viewports';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

for (const scene of ALL_SCENES) {
  for (const size of ['small', 'regular'] as const) {
    const viewport = VIEWPORTS[size];

    test.describe(() => {
      test.use({ viewport, expectedConsoleError: scene.expectedConsoleError });

      test(`${scene.name} at ${viewport.width}`, async ({
        preview,
        page,
        context,
      }) => {
        const session = await context.newCDPSession(page);
        await session.send('Emulation.setSafeAreaInsetsOverride', {
          insets: SAFE_AREA_INSETS[size],
        });
        await openScene(preview, scene);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          // Reanimated applies the theme's colours on an animation frame, which the paused clock withholds.
          await page.clock.runFor(100);
          await page.screenshot({
            path: path.join(
              OUTPUT_DIRECTORY,
              `${scene.name}-${viewport.width}-${colorScheme}.png`,
            ),
          });
        }
      });
    });
  }
}
