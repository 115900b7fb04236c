import { useNavigation } from '@react-navigation/native';

import { useProfile } from './useProfile';

interface FaceEnrolment {
  /** The signed-in user punches by face and has no enrolment. */
  isMissing: boolean;
  /** Undefined for a user with a supervisor, whom the server does not allow to enrol themselves. */
  startEnrolment: (() => void) | undefined;
}

export function useFaceEnrolment(): FaceEnrolment {
  const navigation = useNavigation();
  const { user, role, approver, faceEnrolledAt } = useProfile();

  return {
    isMissing: role.punchMethod === 'face' && !faceEnrolledAt,
    startEnrolment: approver
      ? undefined
      : () => navigation.navigate('EnrolFace', { memberId: user.id }),
  };
}
