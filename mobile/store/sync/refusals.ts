import { refusalNoted, type Refusal } from '../slices/outbox';
import { showToast } from '../slices/toast';
import type { AppThunk } from '../types';

/** Says so now, and keeps it in the sync status until it is dismissed. */
export function showRefusal(refusal: Refusal): AppThunk {
  return (dispatch) => {
    dispatch(refusalNoted(refusal));
    dispatch(showToast({ text: `${refusal.label}: ${refusal.message}`, tone: 'error' }));
  };
}
