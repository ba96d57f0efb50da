import { z } from 'zod';

// The page's content policy forbids eval, and even zod's probe for it is reported as a breach.
z.config({ jitless: true });
