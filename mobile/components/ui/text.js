import { Children } from 'react';
import { Text as NativeText } from 'react-native';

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
 * name, an email address or a licence credit.
 */
export const Text = ({ variant = 'body', color = 'text', align, isVerbatim, style, children, ...props }) => {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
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
