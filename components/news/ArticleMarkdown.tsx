import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { useFonts } from 'expo-font';
import { memo, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import Markdown, {
  MarkdownIt,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';

import { isHttpsUrl } from '@/adapters/webBrowser';
import { FONTS, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';
import { createStyleHook } from '@/hooks/useStyles';

// The dialect of the staff console's preview: no HTML, no images, and only `https:` links.
const parser = MarkdownIt({ html: false }).disable('image');
parser.validateLink = isHttpsUrl;

const renderHeading: RenderFunction = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" aria-level={2} style={styles.headingBlock}>
    {children}
  </View>
);

const RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children) => (
    <Text key={node.key} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {children}
    </Text>
  ),
  softbreak: (node) => <Text key={node.key}> </Text>,
  link: (node, children, _parents, styles, onLinkPress) => (
    <Text
      key={node.key}
      role="link"
      onPress={() => onLinkPress?.(node.attributes.href)}
      style={styles.link}
    >
      {children}
    </Text>
  ),
};

// The library remounts every node on each render, which would move a screen reader's focus.
export const ArticleMarkdown = memo(function ArticleMarkdown({
  source,
}: {
  source: string;
}): ReactNode {
  const styles = useStyles();
  const openWebPage = useOpenWebPage();
  // Only articles use italics, so this font does not delay the app's start.
  const [isFontLoaded, fontError] = useFonts({ Inter_400Regular_Italic });
  if (!isFontLoaded && !fontError) return null;

  function handleLinkPress(url: string): boolean {
    openWebPage(url);
    // With `true` the library would open the address a second time.
    return false;
  }

  return (
    <Markdown markdownit={parser} rules={RULES} style={styles} onLinkPress={handleLinkPress}>
      {source}
    </Markdown>
  );
});

const useStyles = createStyleHook(({ colors }) => {
  const code = { backgroundColor: colors.card, borderColor: colors.border, fontSize: 15 };
  const listMarker = { marginLeft: SPACING.xs, minWidth: 16, fontFamily: FONTS.bold };
  const cell = {
    padding: 12,
    paddingLeft: 0,
    paddingRight: SPACING.sm,
    fontSize: 15,
    lineHeight: 21,
  };
  return {
    body: { ...TYPOGRAPHY.body, fontSize: 17, lineHeight: 27, color: colors.text, gap: SPACING.md },
    headingBlock: { marginTop: SPACING.sm, marginBottom: -SPACING.xs },
    heading1: TYPOGRAPHY.title,
    heading2: TYPOGRAPHY.title,
    heading3: TYPOGRAPHY.heading,
    heading4: TYPOGRAPHY.heading,
    heading5: TYPOGRAPHY.heading,
    heading6: TYPOGRAPHY.heading,
    strong: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
    em: { fontFamily: 'Inter_400Regular_Italic', fontStyle: 'normal' },
    link: { color: colors.accent },
    hr: { backgroundColor: colors.controlBorder },
    blockquote: {
      gap: SPACING.sm,
      marginLeft: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.md,
      borderLeftWidth: 0,
      borderRadius: RADIUS.md,
      backgroundColor: colors.accentTint,
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    bullet_list_icon: { ...listMarker, color: colors.accent },
    ordered_list_icon: { ...listMarker, color: colors.accent },
    code_inline: { ...code, padding: 0, borderWidth: 0 },
    code_block: code,
    fence: code,
    table: { borderWidth: 0 },
    tr: { borderColor: colors.controlBorder },
    th: { ...cell, fontFamily: FONTS.semibold },
    td: cell,
  };
});
