import { toTitle } from '../../../dev/tmdb';
import { setStatus } from '../../store/slices/marks';
import { fittedCanon, launch, memoryStorage } from './support';

/** The real store against a real server, with a clock to set and a record of its calls. */
export async function deviceOn(stack, { storage = memoryStorage(), ...services } = {}) {
  let time = Date.parse('2027-01-07T12:00:00Z');
  const store = await launch(storage, { serverUrl: stack.url, now: () => time, ...services });
  const device = {
    ...store,
    storage,
    calls: [],
    connected: true,
    setTime: (instant) => void (time = Date.parse(instant)),
    async mark(titles, status) {
      store.dispatch(
        setStatus(
          titles.map((title) => (title.type ? title : toTitle(title))),
          status,
        ),
      );
      await fittedCanon(store);
    },
  };
  store.tools.http.interceptors.request.use((request) => {
    device.calls.push(request);
    return device.connected ? request : Promise.reject(new Error('No connection'));
  });
  await fittedCanon(store);
  return device;
}
