import { useDispatch, useSelector } from 'react-redux';

import type { RootState } from './rootReducer';
import type { AppStore } from './store';

export const useStoreSelector = useSelector.withTypes<RootState>();
export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();
