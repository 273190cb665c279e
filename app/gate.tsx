export { PermissionGate as default } from '@/components/home/permission-gate';
