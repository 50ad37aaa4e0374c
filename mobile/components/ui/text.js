import { Children } from 'react';
import { Text as NativeText } from 'react-native';

import { useAnnouncement } from '../../hooks/use-announcement';
import { useTheme } from '../../hooks/use-theme';
import { getFontStyle } from '../../utils/font-style';
import { hasEthiopic } from '../../utils/text';

const containsEthiopic = (children) =>
  Children.toArray(children).some((child) =>
    typeof child === 'object' ? containsEthiopic(child.props.children) : hasEthiopic(String(child)),
  );

/**
 * The only text primitive. `color` is a theme colour's name.
 * `isVerbatim` marks text that does not follow the interface language: users' content, a secondary
 * name, an email address or a licence credit. With the `alert` role, `children` is one string, and is announced.
 */
export const Text = ({ variant = 'body', color = 'text', align, isVerbatim, style, children, ...props }) => {
  const { colors } = useTheme();
  useAnnouncement(props.role === 'alert' && children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      // React Native's Text does not translate aria-live, as its View does.
      accessibilityLiveRegion={props['aria-live']}
      testID={isVerbatim ? 'verbatim-text' : undefined}
      style={[
        getFontStyle(variant, containsEthiopic(children)),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    >
      {children}
    </NativeText>
  );
};
