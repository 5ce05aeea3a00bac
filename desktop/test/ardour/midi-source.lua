ardour({ ["type"] = "dsp", name = "MIDI source", description = "A constant signal, with aftertouch" })

function dsp_ioconfig()
  return { { audio_in = 2, audio_out = 2, midi_in = 0, midi_out = 1 } }
end

function dsp_run(_, outputs, frame_count)
  for _, output in ipairs(outputs) do
    ARDOUR.DSP.memset(output, 0.1, frame_count)
  end
  midiout[1] = { time = 1, data = { 0xd0, 0 } }
end
