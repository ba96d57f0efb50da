import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext(null);
export const WorkspaceContext = createContext(null);

export const useClient = () => useContext(ClientContext);

/** The signed-in person's stores and services. Read a store with zustand's `useStore`. */
export const useWorkspace = () => useContext(WorkspaceContext);

export const useOnline = () => useStore(useWorkspace().connection, ({ online }) => online);
