import { createContext, useContext } from 'react';

/**
 * What a bubble can ask of its screen: `openMenu(message)`, `openInfo(message)`,
 * `jumpTo(messageId)`. The value never changes, so that it renders no bubble again.
 */
export const MessageActionsContext = createContext(null);

export const useMessageActions = () => useContext(MessageActionsContext);
