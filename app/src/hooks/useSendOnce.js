import { useState } from 'react';
import { createSendOnce } from '../utils/sendOnce.js';

export const useSendOnce = () => useState(createSendOnce)[0];
