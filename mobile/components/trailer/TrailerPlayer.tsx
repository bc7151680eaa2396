import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';
import { REPORTED_EVENTS, usePlayerReports } from './usePlayerReports';
import { PLAYER_API_URL, playerOptions, type TrailerPlayerProps } from './youtube';

// YouTube wants the app's id as the referrer, and the page's base address supplies it.
const BASE_URL = `https://${Constants.expoConfig?.ios?.bundleIdentifier}/`;

function playerPage(youtubeKey: string, muted: boolean): string {
  const options = JSON.stringify(playerOptions(encodeURIComponent(youtubeKey), muted));
  return `<!DOCTYPE html><html style="height:100%"><meta name="viewport" content="width=device-width, initial-scale=1">
<body style="height:100%;margin:0;overflow:hidden;background:black"><div id="player"></div><script>
const tell = (name, data) => ReactNativeWebView.postMessage(JSON.stringify({ name, data }));
const events = { onAutoplayBlocked: ({ target }) => { if (!target.isMuted()) { target.mute(); target.playVideo(); } } };
for (const name of ${JSON.stringify(REPORTED_EVENTS)}) events[name] = ({ data }) => tell(name, data);
function onYouTubeIframeAPIReady() { window.trailer = new YT.Player('player', { ...${options}, events }); }
</script><script src="${PLAYER_API_URL}" onerror="tell('unreachable')"></script></body></html>`;
}

function openOutside(url: string): void {
  if (url.startsWith('https://')) void openBrowserAsync(url);
}

/** Fills its parent and plays until it is unmounted. YouTube forbids drawing anything over it. */
export function TrailerPlayer({ youtubeKey, muted = false, onEvent }: TrailerPlayerProps): ReactNode {
  const page = useRef<WebView>(null);
  const report = usePlayerReports(onEvent);
  // A new source would start the trailer again.
  const [source] = useState(() => ({ html: playerPage(youtubeKey, muted), baseUrl: BASE_URL }));
  const setSound = `window.trailer?.${muted ? 'mute' : 'unMute'}?.(); true;`;
  useEffect(() => page.current?.injectJavaScript(setSound), [setSound]);

  const onMessage = (message: string): void => {
    const { name, data } = JSON.parse(message);
    if (name === 'onReady') page.current?.injectJavaScript(setSound);
    if (name === 'unreachable') onEvent(name);
    else report(name, data);
  };

  return (
    <WebView
      ref={page}
      source={source}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const staysInPlayer = isTopFrame === false || url === BASE_URL || url === 'about:blank';
        if (!staysInPlayer) openOutside(url);
        return staysInPlayer;
      }}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({ player: { backgroundColor: colors.background } });
