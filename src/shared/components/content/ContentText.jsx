import { useContext } from 'react';
import { Text } from 'react-native';

import { getSpanStyle } from './spanStyles';
import { ContentStyleContext } from './useContentStyle';
import { preventLigatures } from '../../../core/content/preventLigatures';

/**
 * @param {import('react-native').TextProps & {
 *   marks?: import('../../../core/content/parseContent').Marks,
 * }} props
 */
export function ContentText({ marks, style, children, ...textProps }) {
  const contentStyle = useContext(ContentStyleContext);
  const canFormLigatures = typeof children === 'string' && !marks?.isCode;
  return (
    <Text
      allowFontScaling={false}
      style={[getSpanStyle(contentStyle, marks), style]}
      {...textProps}
    >
      {canFormLigatures ? preventLigatures(children) : children}
    </Text>
  );
}
