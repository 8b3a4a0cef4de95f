import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { PERSIST, persistReducer } from 'redux-persist';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';

export * from './preferencesSlice';
export * from './sessionSlice';

// Without `timeout: 0`, a slow first read would be treated as empty storage and sign the user out.
const persistence = { key: 'device', version: 1, storage: AsyncStorage, timeout: 0 };

const rootReducer = combineSlices(sessionSlice, preferencesSlice);
const persistedReducer = persistReducer(persistence, rootReducer);

export const store = configureStore({
  reducer: persistedReducer,
  middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: { ignoredActions: [PERSIST] } }),
});

export const useDeviceState = useSelector.withTypes<ReturnType<typeof store.getState>>();
export const useDeviceDispatch = useDispatch.withTypes<typeof store.dispatch>();
