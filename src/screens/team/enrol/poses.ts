export const POSES = ['front', 'left', 'right'] as const;

export type Pose = (typeof POSES)[number];

const CAPTURE_PROBLEMS = [
  'face_not_detected',
  'face_mismatch',
  'duplicate_photo',
] as const;

export type CaptureProblem = (typeof CAPTURE_PROBLEMS)[number];

/** Returns what a refusal's `errorCode` says is wrong with `pose`, if it is about that capture. */
export function findCaptureProblem(
  errorCode: string | undefined,
  pose: Pose,
): CaptureProblem | undefined {
  return CAPTURE_PROBLEMS.find(problem => errorCode === `${pose}_${problem}`);
}
