import {Platform, Share} from 'react-native';
import {nativeShareSheet} from 'services/shareSheet';

test('passes the link in the field that the platform reads', async () => {
  const url = 'https://lullwing.example/live/a1';
  const openSheet = jest.spyOn(Share, 'share').mockResolvedValue({action: 'sharedAction'});
  await nativeShareSheet.shareLink({text: 'Follow:', url});
  expect(openSheet).toHaveBeenCalledWith(
    Platform.select({ios: {message: 'Follow:', url}, android: {message: `Follow: ${url}`}}),
  );
});
