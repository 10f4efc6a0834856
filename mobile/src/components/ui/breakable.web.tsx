import { Fragment, type ReactNode } from 'react';

/** Lets a browser break AIREPORTUA/AEROPUERTO after its slash, and not inside a word. */
export const breakable = (text: ReactNode): ReactNode =>
  typeof text === 'string' && text.includes('/')
    ? text.match(/.*?\D\/|.+/gs)?.map((piece, index) => (
        <Fragment key={index}>
          {piece}
          <wbr />
        </Fragment>
      ))
    : text;
