import { render } from '@testing-library/react-native';
import { Modal, Pressable, ScrollView, TextInput, View } from 'react-native';
import { listNativeDefects } from './support/nativeDefects';

test('a button inside an accessible view is reported', async () => {
  await render(
    <View accessible>
      <Pressable aria-label="Save" />
    </View>,
  );

  expect(listNativeDefects()).toEqual(['isUnreachableControl: Save']);
});

test('a field in a modal inside a default ScrollView is reported', async () => {
  await render(
    <ScrollView>
      <Modal>
        <TextInput aria-label="Title" />
      </Modal>
    </ScrollView>,
  );

  expect(listNativeDefects()).toEqual(['isInputInTapConsumingScrollView: Title']);
});
