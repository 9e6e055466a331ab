import { Linking } from 'react-native';

import { expoWebBrowser } from '@/adapters/webBrowser';

const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

afterEach(() => openUrl.mockClear());

test('an https address opens in the browser', async () => {
  await expoWebBrowser.openPage('https://example.org/survey');

  expect(openUrl).toHaveBeenCalledWith('https://example.org/survey');
});

test.each(['http://example.org', 'tel:112', 'alongside://settings'])(
  '%s is refused',
  async (url) => {
    await expect(expoWebBrowser.openPage(url)).rejects.toThrow('https://');

    expect(openUrl).not.toHaveBeenCalled();
  },
);
