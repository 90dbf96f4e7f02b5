// The content security policy forbids `eval`, which zod would otherwise try.
// A schema reads this setting as it is made, so the entry point imports this file first.
import { z } from 'zod';

z.config({ jitless: true });
