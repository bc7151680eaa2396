import Constants from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../constants/theme';
import { PLAYER_API_URL, playerOptions, type TrailerEvent, type TrailerPlayerProps } from './youtube';

// YouTube wants the app's id as the referrer, and the page's base address supplies it.
const BASE_URL = `https://${Constants.expoConfig?.ios?.bundleIdentifier}/`;

function playerPage(youtubeKey: string, muted: boolean): string {
  const options = JSON.stringify(playerOptions(encodeURIComponent(youtubeKey), muted));
  return `<!DOCTYPE html><html style="height:100%"><meta name="viewport" content="width=device-width, initial-scale=1">
<body style="height:100%;margin:0;overflow:hidden;background:black"><div id="player"></div><script>
const tell = (event) => ReactNativeWebView.postMessage(event);
const events = { onError: () => tell('refused'), onStateChange: ({ data }) => data === YT.PlayerState.ENDED && tell('ended') };
function onYouTubeIframeAPIReady() { new YT.Player('player', { ...${options}, events }); }
</script><script src="${PLAYER_API_URL}" onerror="tell('unreachable')"></script></body></html>`;
}

function openOutside(url: string): void {
  if (url.startsWith('https://')) void openBrowserAsync(url);
}

/** Fills its parent and plays until it is unmounted. YouTube forbids drawing anything over it. */
export function TrailerPlayer({ youtubeKey, muted = false, onEvent }: TrailerPlayerProps): ReactNode {
  return (
    <WebView
      source={{ html: playerPage(youtubeKey, muted), baseUrl: BASE_URL }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        const staysInPlayer = isTopFrame === false || url === BASE_URL || url === 'about:blank';
        if (!staysInPlayer) openOutside(url);
        return staysInPlayer;
      }}
      onOpenWindow={({ nativeEvent }) => openOutside(nativeEvent.targetUrl)}
      onMessage={({ nativeEvent }) => onEvent(nativeEvent.data as TrailerEvent)}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({ player: { backgroundColor: colors.background } });
