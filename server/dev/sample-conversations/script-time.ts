import { MINUTE_MS } from '../../src/common/clock.js';
import type { ConversationScript, ScriptStep } from './conversation-script.js';

const SUNDAY = 0;
const SATURDAY = 6;
/** No script has a step later than this today. */
const LAST_TIME_TODAY = '09:40';

function getLocalTime(now: Date, workingDaysAgo: number, time: string): Date {
  const date = new Date(now);
  for (let remainingDays = workingDaysAgo; remainingDays > 0;) {
    date.setDate(date.getDate() - 1);
    if (date.getDay() !== SATURDAY && date.getDay() !== SUNDAY) {
      remainingDays -= 1;
    }
  }
  date.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  return date;
}

/** Early in the morning, today's steps move back so that all are past. */
function getStepTime(now: Date, workingDaysAgo: number, time: string): Date {
  const stepTime = getLocalTime(now, workingDaysAgo, time);
  const excessMs = getLocalTime(now, 0, LAST_TIME_TODAY).getTime() + MINUTE_MS - now.getTime();
  return workingDaysAgo === 0 && excessMs > 0 ? new Date(stepTime.getTime() - excessMs) : stepTime;
}

/** Returns the steps of `script`, the oldest first, each with its time before `now`. */
export function getTimedSteps(script: ConversationScript, now: Date): { time: Date; step: ScriptStep }[] {
  return Object.entries(script.days)
    .sort(([left], [right]) => Number(right) - Number(left))
    .flatMap(([workingDaysAgo, steps]) =>
      steps.map((step) => ({ time: getStepTime(now, Number(workingDaysAgo), step[0]), step })),
    );
}
