import {Platform, Share} from 'react-native';

export interface SharedLink {
  text: string;
  url: string;
}

export interface ShareSheet {
  shareLink: (link: SharedLink) => Promise<void>;
}

export const nativeShareSheet: ShareSheet = {
  async shareLink({text, url}) {
    // Android ignores the `url` field.
    await Share.share(Platform.OS === 'ios' ? {message: text, url} : {message: `${text} ${url}`});
  },
};
