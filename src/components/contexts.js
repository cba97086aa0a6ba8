import { createContext } from 'react';

/** True during the demo: screens, dialogs and modals then show the Demo banner. */
export const DemoContext = createContext(false);

/** The element on the right of every brand bar, such as the queue badge. */
export const BrandBarSlotContext = createContext(null);

/** True for screens above a tab bar, which covers the bottom safe area itself. */
export const TabBarContext = createContext(false);

/** True for the content that is showing above the tab bar now. */
export const ActiveTabContext = createContext(false);

/** True inside a modal while a layer in its `overlay` is open. */
export const ModalCoveredContext = createContext(false);

/** Defaults for every List: `{ isLoading, isOffline, onRefresh }`, all optional. */
export const ListStatusContext = createContext({});
