import type { CDPSession, Page } from '@playwright/test';

export interface DeviceProfile {
  width: number;
  height: number;
  /** The system bars and the notch. */
  insets: Record<'top' | 'right' | 'bottom' | 'left', number>;
  fontScale: number;
}

const PORTRAIT_INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

export const DEVICE_PROFILES = {
  small: {
    width: 320,
    height: 568,
    insets: { ...PORTRAIT_INSETS, top: 20, bottom: 0 },
    fontScale: 1,
  },
  landscape: {
    width: 800,
    height: 360,
    insets: { top: 24, right: 48, bottom: 0, left: 24 },
    fontScale: 1,
  },
  tablet: { width: 820, height: 1180, insets: PORTRAIT_INSETS, fontScale: 1 },
  largestFont: { width: 360, height: 780, insets: PORTRAIT_INSETS, fontScale: 2 },
  largeFont: { width: 360, height: 780, insets: PORTRAIT_INSETS, fontScale: 1.3 },
  phone: { width: 360, height: 780, insets: PORTRAIT_INSETS, fontScale: 1 },
} satisfies Record<string, DeviceProfile>;

// An override lasts only as long as the session that set it.
const devToolsSessions = new WeakMap<Page, CDPSession>();

/** Resolves once the preview has laid itself out for `profile`. */
export async function emulateDevice(page: Page, profile: DeviceProfile): Promise<void> {
  const { width, height, insets, fontScale } = profile;
  const devTools = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, devTools);
  await Promise.all([
    page.evaluate(`localStorage.setItem('fontScale', ${fontScale})`),
    devTools.send('Emulation.setSafeAreaInsetsOverride', { insets }),
    page.setViewportSize({ width, height }),
  ]);
  await page.evaluate(async () => {
    // The font scale is read on a resize, and the insets at the end of a CSS transition.
    visualViewport!.dispatchEvent(new Event('resize'));
    await new Promise(requestAnimationFrame);
    const transitions = document.getAnimations().filter(item => item instanceof CSSTransition);
    await Promise.allSettled(transitions.map(transition => transition.finished));
    for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
      await new Promise(resolve => setTimeout(resolve));
    }
  });
}
