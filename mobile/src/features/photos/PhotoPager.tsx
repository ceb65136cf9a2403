import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, type LayoutRectangle } from 'react-native';

import type { Photo } from '@/core/records/photo';
import { photosText } from '@/i18n/photos';

import { PhotoImage } from './PhotoImage';
import { usePhotoLabels } from './usePhotos';

function PhotoPage({ photo, size }: { photo: Photo; size: LayoutRectangle }) {
  return (
    <View style={{ width: size.width, height: size.height }}>
      <PhotoImage
        fileName={photo.fileName}
        resizeMode="contain"
        accessibilityLabel={usePhotoLabels(photo).description}
        missingMessage={photosText.missingFileHint}
        style={styles.image}
      />
    </View>
  );
}

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  onIndexChange: (index: number) => void;
}

function PagedList({ size, ...props }: PhotoPagerProps & { size: LayoutRectangle }) {
  const { photos, index, onIndexChange } = props;
  const { width } = size;
  const listRef = useRef<FlatList<Photo>>(null);
  const [initialIndex] = useState(index);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: index * width, animated: false });
  }, [index, width]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      pagingEnabled
      data={photos}
      extraData={size}
      renderItem={({ item }) => <PhotoPage photo={item} size={size} />}
      getItemLayout={(_, itemIndex) => ({
        index: itemIndex,
        length: width,
        offset: itemIndex * width,
      })}
      initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      onMomentumScrollEnd={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
      }
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills the remaining space with one photo at a time. A swipe moves to the adjacent one. */
export function PhotoPager(props: PhotoPagerProps) {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.pager}>
      {size && size.width > 0 && <PagedList {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  image: { flex: 1, borderRadius: 0, backgroundColor: 'transparent' },
});
