import { connect, createServer } from 'node:net';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from '../../../dev/ports';

/** A loopback relay between one server and its database, for a test to damage. */
export async function cableTo(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const links = new Set();
  let isCut = false;
  let fatalQuery;

  const relay = createServer({ noDelay: true }, (near) => {
    if (isCut) return near.destroy();
    const far = connect(
      host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true },
    );
    const link = { isSilent: false, isDoomed: false, snap };
    function snap() {
      links.delete(link);
      near.destroy();
      far.destroy();
    }
    links.add(link);
    near.on('data', (bytes) => {
      link.isDoomed ||= !!fatalQuery && bytes.includes(fatalQuery);
      if (!link.isSilent) far.write(bytes);
    });
    far.on('data', (bytes) => {
      if (link.isDoomed) snap();
      else if (!link.isSilent) near.write(bytes);
    });
    for (const end of [near, far]) end.on('error', () => {}).on('close', () => link.isSilent || snap());
  });

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', await listenOnLoopback(relay));
  const cable = {
    url: url.href,
    /** Breaks every connection, and refuses new ones. */
    cut() {
      isCut = true;
      for (const link of links) link.snap();
    },
    /** The open connections carry nothing more and neither end is told, as after a failover. */
    silence() {
      for (const link of links) link.isSilent = true;
    },
    /** A query that holds this text runs, but its connection breaks before the answer. */
    loseAnswersTo: (text) => void (fatalQuery = text),
    mend() {
      isCut = false;
      fatalQuery = undefined;
    },
  };
  onTestFinished(() => {
    cable.cut();
    relay.close();
  });
  return cable;
}
