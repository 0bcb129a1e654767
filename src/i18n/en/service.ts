export const service = {
  unknownCourse: 'Course',
  fire: 'Fire',
  fireCourse: 'Fire {{course}}',
  serve: 'Served',
  serveCourse: 'Served: {{course}}',
  restored: {
    title: 'Does the kitchen already have these?',
    message: 'The register lost its data, and may have printed them before.',
    keep: 'Yes, don’t print again',
    fire: 'No, fire them',
  },
};
