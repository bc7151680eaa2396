import type { Page } from '@playwright/test';

/** Runs in the page: the parts of YouTube's IFrame Player API that the app uses. */
function installPlayerApi(script) {
  const youtube = (window.youtube = { players: new Set(), started: [], mostAtOnce: 0 });

  class Player {
    constructor(element, { videoId, playerVars, events }) {
      Object.assign(this, { videoId, events, muted: playerVars.mute === 1, playing: false });
      this.frame = Object.assign(document.createElement('iframe'), { title: 'YouTube video player' });
      this.frame.style.cssText = 'width: 100%; height: 100%; border: 0; opacity: 0';
      element.replaceWith(this.frame);
      youtube.mostAtOnce = Math.max(youtube.mostAtOnce, youtube.players.add(this).size);
      youtube.started.push(videoId);
      const outcome = script.shift();
      if (outcome !== 'silent') setTimeout(() => youtube.players.has(this) && this.start(outcome));
    }
    start(outcome) {
      this.emit('onReady');
      if (outcome === 'blocked') this.emit('onAutoplayBlocked');
      else if (outcome) this.emit('onError', outcome);
      else this.playVideo();
    }
    emit(name, data) {
      this.events[name]?.({ target: this, data });
    }
    playVideo() {
      this.playing = true;
      this.emit('onStateChange', 1);
    }
    mute() {
      this.muted = true;
    }
    unMute() {
      this.muted = false;
    }
    isMuted() {
      return this.muted;
    }
    destroy() {
      youtube.players.delete(this);
      this.frame.remove();
    }
  }

  window.YT = { Player };
  window.onYouTubeIframeAPIReady();
}

/** Answers the player's script with a stand-in. `script` says how the first videos fare (a number is an error code); the rest play. */
export async function standInForYouTube(page: Page, script: (number | 'blocked' | 'silent')[] = []) {
  const body = `(${installPlayerApi})(${JSON.stringify(script)})`;
  await page.route('https://www.youtube.com/iframe_api', (route) =>
    route.fulfill({ contentType: 'text/javascript', body }),
  );
  return {
    players: () =>
      page.evaluate(() =>
        [...(window.youtube?.players ?? [])].map(({ videoId, muted, playing }) => ({
          videoId,
          muted,
          playing,
        })),
      ),
    started: () => page.evaluate(() => window.youtube?.started ?? []),
    mostAtOnce: () => page.evaluate(() => window.youtube.mostAtOnce),
    finish: () => page.evaluate(() => [...window.youtube.players][0].emit('onStateChange', 0)),
  };
}
