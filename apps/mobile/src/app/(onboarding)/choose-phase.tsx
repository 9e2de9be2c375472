export { PhaseStep as default } from '@/components/onboarding/phase-step';
