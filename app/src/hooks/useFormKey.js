import { useState } from 'react';
import { newKey } from '../utils/keys.js';

/** One idempotency key for a form, so that sending it again after a lost reply makes one record. */
export const useFormKey = () => useState(newKey)[0];
