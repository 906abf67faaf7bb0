// Gestures need no root in a browser, so their library can wait until something is dragged.
export { Fragment as GestureRoot } from 'react';
