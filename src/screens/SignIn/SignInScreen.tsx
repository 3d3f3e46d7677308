import SignInForm from '@modules/AccessModule/Components/SignInForm';
import type {ReactElement} from 'react';

export default function SignInScreen(): ReactElement {
  return <SignInForm />;
}
