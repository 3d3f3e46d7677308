import ActionButton from '@components/ActionButton';
import AppText from '@components/AppText';
import BrandMark from '@components/BrandMark';
import Callout from '@components/Callout';
import Column from '@components/Column';
import type {FormStatus} from '@components/FormSheet';
import Row from '@components/Row';
import SectionCard from '@components/SectionCard';
import translate from '@locales/translate';
import {useNavigation} from '@react-navigation/native';
import {layout, spacing} from '@styles/layout';
import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

type Props = Readonly<{
  title: string;
  message?: string;
  form: FormStatus;
  submitLabel: string;
  /** Defaults to a link back to Sign in. */
  links?: ReactNode;
  children: ReactNode;
}>;

export default function AuthCard({
  title,
  message,
  form,
  submitLabel,
  links,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const {isSubmitting, errors} = form.formState;
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <SafeAreaView style={layout.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.page}>
          <Row gap="md" style={styles.brand}>
            <BrandMark size={48} />
            <AppText variant="displaySmall">
              {translate('common.appName')}
            </AppText>
          </Row>
          <SectionCard>
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            {message ? <AppText tone="muted">{message}</AppText> : null}
            <Column gap="md">
              {children}
              {errors.root && (
                <Callout tone="danger" message={errors.root.message} />
              )}
              <ActionButton
                size="large"
                label={submitLabel}
                loading={isSubmitting}
                onPress={form.submit}
              />
            </Column>
          </SectionCard>
          <Row wrap style={styles.links}>
            {links ?? (
              <ActionButton
                variant="text"
                label={translate('access.backToSignIn')}
                onPress={() =>
                  navigation.navigate('SignIn', undefined, {pop: true})
                }
              />
            )}
          </Row>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    padding: spacing.lg,
  },
  brand: {justifyContent: 'center', marginBottom: spacing.lg},
  links: {justifyContent: 'space-around'},
});
