import ResetCodeForm from '@modules/AccessModule/Components/ResetCodeForm';
import ResetRequestForm from '@modules/AccessModule/Components/ResetRequestForm';
import {useState, type ReactElement} from 'react';

export default function PasswordResetScreen(): ReactElement {
  const [email, setEmail] = useState<string>();
  return email ? (
    <ResetCodeForm email={email} />
  ) : (
    <ResetRequestForm onRequested={setEmail} />
  );
}
