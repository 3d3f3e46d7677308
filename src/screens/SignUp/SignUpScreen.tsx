import SignUpForm from '@modules/AccessModule/Components/SignUpForm';
import type {ReactElement} from 'react';

export default function SignUpScreen(): ReactElement {
  return <SignUpForm />;
}
