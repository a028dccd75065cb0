import { useMutation } from '@tanstack/react-query';

import { i18n } from '../../lib/i18n';
import {
  createBeds,
  createUnit,
  deleteBed,
  deleteUnit,
  getFacilitySetup,
  inviteMember,
  listAuditEntries,
  listMembers,
  listUnits,
  setModuleEnabled,
  updateBed,
  updateFacility,
  updateMember,
  updateUnit,
} from '../../services/administration.service';
import { getMembership, updateMembership } from '../../store/session';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

const administrationKeys = {
  setup: ['facilitySetup'],
  units: ['units'],
  members: ['members'],
  auditEntries: (filters) => ['auditEntries', filters],
};

const selectItems = (list) => list.items;

/** Shows changed settings at once, instead of at Home's next poll. */
const applyFacility = (facility) => updateMembership({ ...getMembership(), facility });

export function useFacilitySetup() {
  return useScreenQuery({ queryKey: administrationKeys.setup, queryFn: ({ signal }) => getFacilitySetup(signal) });
}

export function useUpdateFacility() {
  return useMutation({ mutationFn: updateFacility, onSuccess: applyFacility });
}

export function useSetModuleEnabled() {
  return useMutation({
    mutationFn: ({ module, enabled }) => setModuleEnabled(module, enabled),
    onSuccess: applyFacility,
    // Each response holds every module, so toggles run in sequence and the last response is the latest state.
    scope: { id: 'modules' },
  });
}

/** Lists every unit, deactivated ones included. */
export function useAllUnits() {
  return useScreenQuery({
    queryKey: administrationKeys.units,
    queryFn: ({ signal }) => listUnits(signal),
    select: selectItems,
  });
}

/** Takes an array of UnitInput. */
export function useCreateUnits() {
  return useMutation({ mutationFn: (inputs) => Promise.all(inputs.map((input) => createUnit(input))) });
}

export function useUpdateUnit(unitId) {
  return useMutation({ mutationFn: (input) => updateUnit(unitId, input) });
}

export function useDeleteUnit(unitId) {
  return useMutation({ mutationFn: () => deleteUnit(unitId) });
}

export function useCreateBeds() {
  return useMutation({ mutationFn: createBeds });
}

export function useUpdateBed(bedId) {
  return useMutation({ mutationFn: (input) => updateBed(bedId, input) });
}

export function useDeleteBed(bedId) {
  return useMutation({ mutationFn: () => deleteBed(bedId) });
}

export function useMembers() {
  return useScreenQuery({
    queryKey: administrationKeys.members,
    queryFn: ({ signal }) => listMembers(signal),
    select: selectItems,
  });
}

export function useInviteMember() {
  return useMutation({ mutationFn: (input) => inviteMember({ ...input, language: i18n.language }) });
}

export function useUpdateMember(userId) {
  return useMutation({ mutationFn: (input) => updateMember(userId, input) });
}

/** @param {{ mrn?: string, user?: string, from?: string, to?: string, excludePrefetches: boolean }} filters */
export function useAuditEntries(filters) {
  return usePagedQuery({
    queryKey: administrationKeys.auditEntries(filters),
    fetchPage: (cursor, signal) => listAuditEntries({ ...filters, cursor }, signal),
    gcTime: 0,
  });
}
