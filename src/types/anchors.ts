/** The stored anchor plan, with the schema that validates it on read. */
import * as v from 'valibot';

import { idSchema, localDateSchema, timestampSchema } from './records';

/** The inputs from which times are drawn. A change to any of them redraws the plan. */
const anchorParametersSchema = v.object({
  wakeStart: v.string(),
  wakeEnd: v.string(),
  /** After the free tier's cap, and before a short window reduces it. */
  anchorsPerDay: v.number(),
  timeZone: v.nullable(v.string()),
});
export type AnchorParameters = v.InferOutput<typeof anchorParametersSchema>;
export type WakingWindow = Pick<AnchorParameters, 'wakeStart' | 'wakeEnd'>;

/** The anchors of the window that starts on `date`. `notificationIds[i]` fires at `times[i]`. */
const anchorScheduleSchema = v.object({
  date: localDateSchema,
  times: v.array(timestampSchema),
  notificationIds: v.array(idSchema),
});
export type AnchorSchedule = v.InferOutput<typeof anchorScheduleSchema>;

export const anchorPlanSchema = v.object({
  parameters: anchorParametersSchema,
  schedules: v.array(anchorScheduleSchema),
});
export type AnchorPlan = v.InferOutput<typeof anchorPlanSchema>;
