import {
  accountEndpoints,
  requestFor,
  titleEndpoints,
  type AnswerOf,
  type InputOf,
  type User,
  type UserChanges,
} from '@reelbout/core';
import { eraseDeletedAccount } from '../store/eraseDeletedAccount';
import { selectOwner } from '../store/slices/saving';
import { userReceived } from '../store/slices/session';
import type { AppThunk } from '../store/types';
import { api, callEndpoint, callServer } from './api';
import type { ApiFailure } from './http';

const { contact, updateMe, deleteMe, uploadAvatar, removeAvatar } = accountEndpoints;
const { countries, services } = titleEndpoints;

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    operatorContact: build.query<AnswerOf<typeof contact>, void>({
      query: () => requestFor(contact, {}),
    }),
    offerCountries: build.query<AnswerOf<typeof countries>, void>({
      query: () => requestFor(countries, {}),
    }),
    countryServices: build.query<AnswerOf<typeof services>, InputOf<typeof services>>({
      query: (input) => requestFor(services, input),
    }),
  }),
});

/** Gives the failure, if there is one. These changes need a connection, so they are not queued. */
type AccountChange = AppThunk<Promise<ApiFailure | undefined>>;

export function saveProfile(changes: UserChanges): AccountChange {
  return async (dispatch) => {
    const { data, error } = await dispatch(callEndpoint(updateMe, changes));
    if (data) dispatch(userReceived(data));
    return error;
  };
}

export function saveAvatar(form: FormData): AccountChange {
  return async (dispatch) => {
    // On a phone, axios would otherwise label the form as URL-encoded.
    const headers = { 'Content-Type': 'multipart/form-data' };
    const request = { ...requestFor(uploadAvatar, {}), data: form, headers };
    const { data, error } = await dispatch(callServer(request));
    if (data) dispatch(userReceived((data as { user: User }).user));
    return error;
  };
}

export function clearAvatar(): AccountChange {
  return async (dispatch) => {
    const { data, error } = await dispatch(callEndpoint(removeAvatar, {}));
    if (data) dispatch(userReceived(data));
    return error;
  };
}

export function deleteAccount(): AccountChange {
  return async (dispatch, getState) => {
    const uid = selectOwner(getState());
    const { error } = await dispatch(callEndpoint(deleteMe, {}));
    if (!error) await dispatch(eraseDeletedAccount(uid));
    return error;
  };
}
