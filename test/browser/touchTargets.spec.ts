import { expect, type Locator } from '@playwright/test';
import { test } from './fixtures';
import { ALL_SCENES } from './scenes/allScenes';
import { openScene } from './scenes/scene';
import { VIEWPORTS } from './viewports';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';

function measureControls(phone: Locator) {
  return phone
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map(control => {
        const { offsetWidth: width, offsetHeight: height } = control;
        return { label: control.ariaLabel, width, height };
      }),
    );
}

for (const scene of ALL_SCENES) {
  test.describe(() => {
    test.use({ expectedConsoleError: scene.expectedConsoleError });

    test(`every control of ${scene.name} is at least 44×44`, async ({
      preview,
      page,
    }) => {
      await openScene(preview, scene);

      for (const viewport of [VIEWPORTS.regular, VIEWPORTS.small]) {
        await page.setViewportSize(viewport);
        // Waits for the frame that delivers the resize, then runs the layout timers it starts.
        await preview.phone.hover({ trial: true });
        await page.clock.runFor(100);

        const controls = await measureControls(preview.phone);
        expect(controls).not.toEqual([]);
        expect(
          controls.filter(
            ({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE,
          ),
          `undersized controls at width ${viewport.width}`,
        ).toEqual([]);
      }
    });
  });
}
