/** The user who signed in on this installation. The token is in the token store. */
import * as v from 'valibot';

import { idSchema } from '../types/records';

const accountSchema = v.object({ userId: idSchema, email: v.string() });
export type Account = v.InferOutput<typeof accountSchema>;

export const ACCOUNT_SLOT = { key: 'account', schema: accountSchema };
