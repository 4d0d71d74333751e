import type { CDPSession, Locator, Page } from '@playwright/test';
import { median } from 'es-toolkit/math';

const CPU_THROTTLING_RATE = 4;
/** Covers what an interaction starts after its paint, such as a transition or a read receipt. */
const SETTLE_DURATION_MS = 350;

/** The element that completes an interaction. Playwright's locators would add their own CPU time to the page's. */
export interface PaintTarget {
  selector: string;
  text?: string;
}

/** Runs in the page, and resolves after the first frame that shows the target. */
async function waitForPaint({ selector, text = '' }: PaintTarget) {
  const isShown = (element: Element) => {
    if (!element.textContent.includes(text) || element.closest('[inert]')) return false;
    const { top, bottom } = element.getBoundingClientRect();
    return bottom > 0 && top < innerHeight && element.checkVisibility({ opacityProperty: true });
  };
  do await new Promise(requestAnimationFrame);
  while (![...document.querySelectorAll(selector)].some(isShown));
  await new Promise((resolve) => setTimeout(resolve));
}

/** Times interactions on a page whose CPU it throttles. */
export class InteractionTimer {
  private readonly samples: { name: string; durationMs: number; cpuMs: number }[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async create(page: Page) {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });
    return new InteractionTimer(page, session);
  }

  async measureAction(name: string, runAction: () => Promise<unknown>, target: PaintTarget) {
    await this.recordSample(name, runAction, target, await this.readCpuMs());
  }

  async measureTap(name: string, control: Locator, target: PaintTarget) {
    await control.tap({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    await this.measureAction(name, () => this.page.touchscreen.tap(x + width / 2, y + height / 2), target);
  }

  /** A new document counts its CPU time from zero. */
  async measureReload(name: string, target: PaintTarget) {
    await this.recordSample(name, () => this.page.reload({ waitUntil: 'commit' }), target, 0);
  }

  getResults() {
    return [...new Set(this.samples.map(({ name }) => name))].map((interaction) => {
      const samples = this.samples.filter(({ name }) => name === interaction);
      const durationsMs = samples.map(({ durationMs }) => durationMs);
      return {
        interaction,
        sampleCount: samples.length,
        p50Ms: Math.round(median(durationsMs)),
        maxMs: Math.round(Math.max(...durationsMs)),
        p50CpuMs: Math.round(median(samples.map(({ cpuMs }) => cpuMs))),
      };
    });
  }

  private async recordSample(
    name: string,
    runAction: () => Promise<unknown>,
    target: PaintTarget,
    initialCpuMs: number,
  ) {
    const startMs = performance.now();
    await runAction();
    await this.page.evaluate(waitForPaint, target);
    const durationMs = performance.now() - startMs;
    await this.page.waitForTimeout(SETTLE_DURATION_MS);
    this.samples.push({ name, durationMs, cpuMs: (await this.readCpuMs()) - initialCpuMs });
  }

  private async readCpuMs() {
    const { metrics } = await this.session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration')!.value * 1000;
  }
}
