import { Image } from 'expo-image';

import { IconTile } from '../../components/Icon';
import { getCategoryIcon } from '../../config/categoryIcons';
import { useDocument } from '../../hooks/useDocuments';
import { useFileUri } from '../../hooks/useFileUri';

/** An article's photo, or else its category's icon. */
export function ArticleTile({ article, size = 44 }) {
  const category = useDocument('categories', article?.categoryId);
  const photoUri = useFileUri(article?.imageUrl);
  return photoUri ? (
    <Image
      source={{ uri: photoUri }}
      recyclingKey={photoUri}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    />
  ) : (
    <IconTile {...getCategoryIcon(category)} size={size} />
  );
}
