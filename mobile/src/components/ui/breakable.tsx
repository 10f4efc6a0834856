import type { ReactNode } from 'react';

/** A phone already breaks a line after the slash of a name in two languages. */
export const breakable = (text: ReactNode): ReactNode => text;
