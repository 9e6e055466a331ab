import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createOfflinePhone, renderApp } from '../support/renderApp';

test.each([
  { isMotionReduced: false, animationType: 'fade' },
  { isMotionReduced: true, animationType: 'none' },
])(
  'the More menu opens with animation $animationType when reduced motion is $isMotionReduced',
  async ({ isMotionReduced, animationType }) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isMotionReduced);
    const { phone } = await createOfflinePhone();
    await renderApp(phone);

    await fireEvent.press(await screen.findByRole('tab', { name: 'More' }));

    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
    expect(modal).toHaveProp('animationType', animationType);
  },
);
